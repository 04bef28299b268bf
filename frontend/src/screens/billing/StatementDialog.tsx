import { statementFigures } from '@rel/domain/rules/statement';
import { countOf } from '@rel/domain/rules/text';
import { financialYear, formatFinancialYear } from '@rel/domain/rules/withholding';
import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';
import { Button } from '../../components/common/Button';
import { RadioChips } from '../../components/common/Chip';
import { DetailRow } from '../../components/common/DetailRow';
import { Dialog } from '../../components/common/Dialog';
import { QueryView } from '../../components/common/QueryView';
import { Text } from '../../components/common/Text';
import { useApiQuery, useNow } from '../../hooks/useApi';
import { useMe } from '../../hooks/useMe';
import { showSnackbar } from '../../stores/snackbar';
import { toServerUrl } from '../../utils/toServerUrl';

export function StatementDialog({ onClose }: { onClose(): void }): ReactElement {
  const now = useNow();
  const thisYear = financialYear(now);
  const firstYear = financialYear(useMe().data?.created_at ?? now);
  const years = Array.from({ length: thisYear - firstYear + 1 }, (_, back) => thisYear - back);
  const [year, setYear] = useState(thisYear);
  const query = useApiQuery('GET /me/statement', { query: { year } });

  async function download(link: 'pdf_url' | 'csv_url'): Promise<void> {
    // Links expire, so each download fetches a fresh one.
    const { data, error } = await query.refetch();
    if (data && !error)
      await Linking.openURL(toServerUrl(data[link])).catch(() => showSnackbar('No app could open the file'));
  }

  return (
    <Dialog title="Statement" closeLabel="Close" onClose={onClose}>
      <RadioChips
        label="Financial year"
        options={years}
        getLabel={formatFinancialYear}
        value={year}
        onChange={setYear}
      />
      <QueryView query={query}>
        {({ lines, totals }) => (
          <>
            <Text tone="neutral">
              {countOf(lines.length, 'invoice')} paid from 1 April {year} to 31 March {year + 1}
            </Text>
            {statementFigures(totals).map(([label, value]) => (
              <DetailRow key={label} label={label}>
                {value}
              </DetailRow>
            ))}
            <Button
              icon="download"
              label="Download PDF"
              needsNetwork
              onPress={() => void download('pdf_url')}
            />
            <Button
              mode="outlined"
              icon="download"
              label="Download CSV"
              needsNetwork
              onPress={() => void download('csv_url')}
            />
          </>
        )}
      </QueryView>
    </Dialog>
  );
}
