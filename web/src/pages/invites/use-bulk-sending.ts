import { useEffect, useRef, useState } from 'react';
import type { SentInvite } from '../../../../domain/api/responses';
import type { Failure } from '../../../../domain/errors';
import { useLanguage } from '../../../../src/hooks/use-language';
import { useToastAction } from '../../../../src/hooks/use-toast';
import { useCreateInviteMutation } from '../../../../src/redux/endpoints/people-endpoints';
import { toFailure } from '../../../../src/services/firebase/failures';

export type SendResult = SentInvite | Failure;

interface Recipient {
  email: string;
  teamId: string | null;
}

interface BulkSending {
  resultsByEmail: ReadonlyMap<string, SendResult>;
  isSending: boolean;
  send: (recipients: Recipient[]) => void;
}

export function isSent(result: SendResult | undefined): result is SentInvite {
  return result !== undefined && 'invite' in result;
}

/** Sends one invite at a time. It stops when the page closes, or at a failure that the next would have too. */
export function useBulkSending(): BulkSending {
  const language = useLanguage();
  const [createInvite] = useCreateInviteMutation();
  const [resultsByEmail, setResultsByEmail] = useState(
    new Map<string, SendResult>(),
  );
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function sendInvite(recipient: Recipient): Promise<SendResult> {
    try {
      return await createInvite({ ...recipient, language }).unwrap();
    } catch (error) {
      const failure = toFailure(error);
      if (failure.field === 'email') {
        return failure;
      }
      throw error;
    }
  }

  const { run, isPending } = useToastAction(async (recipients: Recipient[]) => {
    for (const recipient of recipients) {
      if (!isMounted.current) {
        return;
      }
      const result = await sendInvite(recipient);
      setResultsByEmail(results =>
        new Map(results).set(recipient.email, result),
      );
    }
  });

  return { resultsByEmail, isSending: isPending, send: run };
}
