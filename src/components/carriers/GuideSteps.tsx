import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, type IconName, ListRow } from '@/components/ui';

type StepKey =
  | `carriers.guide.${'visit' | 'register' | 'save'}`
  | `carrierImport.guide.${'signIn' | 'download' | 'choose'}`;

interface GuideStepsProps {
  /** `key` is the prefix of a step's `Title` and `Message` strings. */
  steps: readonly { key: StepKey; icon: IconName }[];
}

export function GuideSteps({ steps }: GuideStepsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card isList>
      {steps.map(({ key, icon }) => (
        <ListRow
          key={key}
          icon={icon}
          tone="accent"
          title={t(`${key}Title`)}
          subtitle={t(`${key}Message`)}
        />
      ))}
    </Card>
  );
}
