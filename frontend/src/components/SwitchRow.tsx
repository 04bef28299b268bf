import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { TOUCH_TARGET } from '../styles/theme';
import { Row } from './common/Row';
import { Text } from './common/Text';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange(on: boolean): void;
}

export function SwitchRow({ label, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <Row spread style={styles.row}>
      <Text variant="bodyLarge" style={styles.label}>
        {label}
      </Text>
      <Switch accessibilityLabel={label} hitSlop={TOUCH_TARGET / 4} value={value} onValueChange={onChange} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH_TARGET }, label: { flex: 1 } });
