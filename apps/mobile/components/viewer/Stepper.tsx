import type { ReactElement, ReactNode } from 'react';

import type { Step } from './Swipe';

import { RoundButton } from '~/components/common';
import { t } from '~/services/i18n';

interface StepperProps {
  of: 'page' | 'file';
  /** From 1. */
  number: number;
  total: number;
  onStep: Step;
  children: ReactNode;
}

/** A button on each side of its children, for those who do not swipe. */
export function Stepper({ of, number, total, onStep, children }: StepperProps): ReactElement {
  if (total < 2) return <>{children}</>;
  return (
    <>
      <RoundButton
        icon="chevron-left"
        label={t(`drive.preview.${of}.previous`)}
        disabled={number <= 1}
        onPress={() => onStep(-1)}
      />
      {children}
      <RoundButton
        icon="chevron-right"
        label={t(`drive.preview.${of}.next`)}
        disabled={number >= total}
        onPress={() => onStep(1)}
      />
    </>
  );
}
