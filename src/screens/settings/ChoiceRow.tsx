import type { ReactElement } from 'react';

import { SegmentedControl, type SegmentOption } from '../../components/SegmentedControl';
import type { Settings } from '../../domain/settings/settings';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useStoreValue';
import { SettingRow } from './SettingRow';

type ChoiceField = {
  [Field in keyof Settings]: Settings[Field] extends string ? Field : never;
}[keyof Settings];

interface ChoiceRowProps<Field extends ChoiceField> {
  label: string;
  field: Field;
  options: readonly SegmentOption<Settings[Field]>[];
}

export function ChoiceRow<Field extends ChoiceField>({
  label,
  field,
  options,
}: ChoiceRowProps<Field>): ReactElement {
  const { settings } = useServices();
  return (
    <SettingRow label={label}>
      <SegmentedControl
        label={label}
        options={options}
        selectedValue={useSetting(field)}
        onSelect={(value) => settings.changeSettings({ [field]: value })}
      />
    </SettingRow>
  );
}
