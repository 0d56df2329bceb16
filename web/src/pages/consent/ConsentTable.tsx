import { Button, Table } from '@mantine/core';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConsentRecord } from '../../../../domain/admin/consent-records';
import { useFormatters } from '../../../../src/hooks/use-formatters';
import { getEmployeePath } from '../../app/paths';
import { Dialog } from '../../components/dialogs/Dialog';
import { ConsentBadge } from '../../components/people/ConsentBadge';
import { PersonCell } from '../../components/people/PersonCell';
import { DataTable, type Column } from '../../components/table/DataTable';
import { EmptyCell } from '../../components/table/EmptyCell';

const NUMERIC_TERMS = [
  'intervalSec',
  'distanceFilterM',
  'retentionDays',
] as const;

function TermsDialog({
  record: { user, consent },
  onClose,
}: {
  record: ConsentRecord;
  onClose: () => void;
}): JSX.Element {
  const { t } = useTranslation(['people', 'settings']);
  const { formatDateTime, formatWorkHours } = useFormatters();
  const { version, givenAt, terms } = consent;
  const rows = [
    { label: t('consent.givenAt'), value: formatDateTime(givenAt) },
    { label: t('consent.hours'), value: formatWorkHours(terms) },
    ...NUMERIC_TERMS.map(term => ({
      label: t(`settings:fields.${term}`),
      value: t(`settings:values.${term}`, { value: terms[term] }),
    })),
  ];
  return (
    <Dialog
      title={t('consent.title', { version })}
      message={user.name}
      onClose={onClose}
    >
      <Table
        aria-label={t('consent.terms')}
        horizontalSpacing={0}
        verticalSpacing="sm"
      >
        <Table.Tbody>
          {rows.map(({ label, value }) => (
            <Table.Tr key={label}>
              <Table.Th scope="row" c="dimmed" fw={400}>
                {label}
              </Table.Th>
              <Table.Td ta="right" fw={500}>
                {value}
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Dialog>
  );
}

function useColumns(
  onOpen: (record: ConsentRecord) => void,
): Column<ConsentRecord>[] {
  const { t } = useTranslation(['people', 'web']);
  const { formatDateTime } = useFormatters();
  const timeColumns = (['givenAt', 'withdrawnAt'] as const).map(
    (key): Column<ConsentRecord> => ({
      key,
      header: t(`consent.${key}`),
      width: 150,
      getSortValue: ({ consent }) => consent[key],
      render: ({ consent: { [key]: instant } }) =>
        instant === null ? <EmptyCell /> : formatDateTime(instant),
    }),
  );
  return [
    {
      key: 'person',
      header: t('web:columns.person'),
      getSortValue: ({ user }) => user.name,
      render: ({ user }) => (
        <PersonCell
          name={user.name}
          detail={user.teamName}
          path={getEmployeePath(user.id)}
        />
      ),
    },
    {
      key: 'status',
      header: t('consent.statusLabel'),
      width: '18%',
      getSortValue: ({ status }) => status,
      render: ({ status }) => <ConsentBadge status={status} />,
    },
    ...timeColumns,
    {
      key: 'version',
      header: t('web:consent.terms'),
      width: 128,
      align: 'right',
      getSortValue: ({ consent }) => consent.version,
      render: record => (
        <Button variant="subtle" size="xs" onClick={() => onOpen(record)}>
          {t('web:consent.version', { version: record.consent.version })}
        </Button>
      ),
    },
  ];
}

export function ConsentTable({
  records,
}: {
  records: ConsentRecord[];
}): JSX.Element {
  const { t } = useTranslation('people');
  const [openRecord, setOpenRecord] = useState<ConsentRecord | null>(null);
  return (
    <>
      <DataTable
        label={t('sections.consents')}
        columns={useColumns(setOpenRecord)}
        rows={records}
        getRowKey={({ consent }) => consent.id}
        defaultSort="-givenAt"
        onRowClick={setOpenRecord}
      />
      {openRecord && (
        <TermsDialog record={openRecord} onClose={() => setOpenRecord(null)} />
      )}
    </>
  );
}
