import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { TOUCH } from '../styles/theme';
import { Line } from './common/Line';
import { Words } from './common/Words';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange(on: boolean): void;
}

export function SwitchRow({ label, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <Line spread style={styles.row}>
      <Words variant="bodyLarge" style={styles.label}>
        {label}
      </Words>
      <Switch accessibilityLabel={label} hitSlop={TOUCH / 4} value={value} onValueChange={onChange} />
    </Line>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH }, label: { flex: 1 } });
