import { useDebounced } from '@rel/domain/client/forms';
import { costDisclaimer, costSections } from '@rel/domain/rules/costSheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { RadioChips } from '../../../components/common/Chip';
import { EmptyView } from '../../../components/common/EmptyView';
import { QueryView } from '../../../components/common/QueryView';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { HelperText, TextField } from '../../../components/common/TextField';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { TOUCH_TARGET } from '../../../styles/theme';
import { PriceField } from '../parts/PriceField';
import { Sheet } from '../parts/Sheet';
import { CostLines } from './CostLines';
import type { CostDraft } from './useCostDraft';

const TITLE = 'Cost sheet (estimate)';
/** Errors wait for a pause in typing, so the "8" of "85" shows none. */
const PAUSE_MS = 700;
const LOAN_FIELDS = [
  ['down_payment_pct', 'Down %'],
  ['loan_rate_pct', 'Interest %'],
  ['loan_years', 'Years'],
] as const;

function Fields({ draft }: { draft: CostDraft }): ReactElement {
  const { labels, chooseUnit, typed, change, errors, sheet, valid } = draft;
  const entered = JSON.stringify(typed);
  const shown = useDebounced(entered, PAUSE_MS) === entered ? errors : {};
  const [costs, loan] = costSections(sheet);
  return (
    <>
      <View>
        <RadioChips label="Configuration" options={labels} value={sheet.label} onChange={chooseUnit} />
        <PriceField
          label="Price"
          value={typed.price}
          error={shown.price}
          onChange={(price) => change({ price })}
        />
      </View>
      <View role="group" aria-label="Costs">
        <CostLines lines={costs} blank={Boolean(errors.price ?? errors.other_charges)} />
      </View>
      <TextField
        label="Other charges, in rupees"
        inputMode="numeric"
        maxLength={20}
        value={typed.other_charges}
        error={shown.other_charges}
        hint="Parking, clubhouse and deposits, with their tax"
        onChangeText={(other_charges) => change({ other_charges })}
        style={styles.input}
      />
      <View>
        <Row>
          {LOAN_FIELDS.map(([field, label]) => (
            <View key={field} style={styles.fill}>
              <TextField
                label={label}
                inputMode="decimal"
                maxLength={5}
                value={typed[field]}
                onChangeText={(text) => change({ [field]: text })}
                style={styles.input}
              />
            </View>
          ))}
        </Row>
        {LOAN_FIELDS.map(([field, label]) => (
          <HelperText key={field} error={shown[field] && `${label}: ${shown[field]}`} />
        ))}
      </View>
      <View role="group" aria-label="Loan">
        <CostLines lines={loan} blank={!valid} />
      </View>
      <Text variant="bodySmall" tone="neutral">
        {costDisclaimer(sheet)}
      </Text>
    </>
  );
}

interface CostSheetFormProps {
  draft: CostDraft | null;
  onShare(): void;
  /** Absent for a project that cannot be sent. */
  onSend?(): void;
  onClose(): void;
}

export function CostSheetForm({ draft, onShare, onSend, onClose }: CostSheetFormProps): ReactElement {
  const catalogue = useCatalogue();
  if (!draft)
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <QueryView query={catalogue}>
          {({ costRates }) =>
            costRates ? (
              <EmptyView icon="tag-outline" title="Sold out" hint="Nothing here is on sale any more." />
            ) : (
              <EmptyView
                icon="currency-inr"
                title="No rates yet"
                hint="Ask our operations team to enter your city's stamp duty and fees."
              />
            )
          }
        </QueryView>
      </Sheet>
    );
  const footer = (
    <>
      <Button mode="outlined" label="Share" disabled={!draft.valid} onPress={onShare} />
      {onSend && (
        <Button label="Send to a buyer" disabled={!draft.valid} onPress={onSend} style={styles.fill} />
      )}
    </>
  );
  return (
    <Sheet title={TITLE} onClose={onClose} footer={footer}>
      <Fields draft={draft} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, minWidth: 0 }, input: { height: TOUCH_TARGET } });
