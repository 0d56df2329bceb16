import { Stack, type StackProps } from '@mantine/core';
import type { JSX } from 'react';

interface FormProps extends Omit<StackProps, 'onSubmit'> {
  onSubmit: () => void;
}

/** A column of fields that Enter submits. The schema validates, not the browser. */
export function Form({ onSubmit, ...stackProps }: FormProps): JSX.Element {
  return (
    <Stack
      {...stackProps}
      renderRoot={rootProps => <form {...rootProps} noValidate />}
      onSubmit={event => {
        event.preventDefault();
        onSubmit();
      }}
    />
  );
}
