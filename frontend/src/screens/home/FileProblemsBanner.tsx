import type { ReactNode } from 'react';

import { Banner } from '../../components/layouts/Banner';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatCount } from '../../formatting/counts';
import { useFileProblems } from '../../hooks/useFileProblems';

const MAX_LISTED_FILE_COUNT = 3;

export function FileProblemsBanner(): ReactNode {
  const { formatDateTime } = useBusinessTime();
  const problems = useFileProblems();
  if (problems.length === 0) return null;

  const isPartial = problems.every(({ status }) => status === 'partial');
  const paragraphs = problems
    .slice(0, MAX_LISTED_FILE_COUNT)
    .map(
      ({ fileName, description, occurredAt }) =>
        `${fileName} · ${formatDateTime(occurredAt)}\n${description}.`,
    );
  return (
    <Banner
      tone="warning"
      icon="alert-outline"
      title={`${formatCount(problems.length, 'file')} ${isPartial ? 'only partly' : 'not'} published`}
      message={[...paragraphs, 'Ask whoever runs payroll to take a look.'].join('\n\n')}
    />
  );
}
