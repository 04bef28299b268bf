import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RadioChips } from '../../../components/common/Chip';
import { Row } from '../../../components/common/Row';
import { TextField } from '../../../components/common/TextField';
import { SPACE, TOUCH_TARGET } from '../../../styles/theme';
import { PRICE_UNITS, type TypedPrice, unitOf } from './typedPrice';

interface PriceFieldProps {
  label: string;
  value: TypedPrice;
  error?: string;
  onChange(value: TypedPrice): void;
}

/** A number on the keypad, with its unit beside it. */
export function PriceField({ label, value, error, onChange }: PriceFieldProps): ReactElement {
  return (
    <Row wrap style={styles.line}>
      <View style={styles.number}>
        <TextField
          label={label}
          inputMode="decimal"
          maxLength={20}
          value={value.text}
          error={error}
          onChangeText={(text) => onChange({ ...value, text })}
          style={styles.input}
        />
      </View>
      <RadioChips
        label={`Unit of ${label.toLowerCase()}`}
        options={PRICE_UNITS}
        value={unitOf(value)}
        onChange={(unit) => onChange({ ...value, unit })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start', marginTop: SPACE.sm },
  number: { flexGrow: 1, flexBasis: 136, minWidth: 0 },
  input: { height: TOUCH_TARGET },
});
