import { LOG_CATEGORY_LABELS, type LogCategory, logCategorySchema } from '@gaugewalk/domain';
import { Field, SegmentedControl } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { LOG_CATEGORY_STYLES } from '../log-categories';

const OPTIONS = logCategorySchema.options.map((value) => ({
  value,
  label: LOG_CATEGORY_LABELS[value],
}));

interface CategoryFieldProps {
  category: LogCategory;
  onChange(category: LogCategory): void;
}

export function CategoryField({ category, onChange }: CategoryFieldProps): ReactNode {
  return (
    <Field label="Category" hint={LOG_CATEGORY_STYLES[category].description}>
      <SegmentedControl label="Category" options={OPTIONS} value={category} onChange={onChange} />
    </Field>
  );
}
