import { type ReactElement, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { WebFrame } from '../../components/common/WebFrame';
import { EarningsHidden } from '../../components/EarningsHidden';
import { useApiQuery } from '../../hooks/useApi';
import type { ScreenProps } from '../../navigation/params';
import { useEarningsHidden } from '../../stores/buyerMode';
import { showSnackbar } from '../../stores/snackbar';
import { SPACE } from '../../styles/theme';
import { toServerUrl } from '../../utils/toServerUrl';

/** Keeps its first link, so that a renewed one does not reload the page. */
function Viewer({ pdfUrl }: { pdfUrl: string }): ReactElement {
  const [url] = useState(`${toServerUrl(pdfUrl)}&view=page`);
  return <WebFrame url={url} title="Invoice PDF" />;
}

export default function InvoicePdf({ route }: ScreenProps<'InvoicePdf'>): ReactElement {
  const query = useApiQuery('GET /invoices/{id}', { params: { id: route.params.id } }, { staleTime: 0 });
  // Links expire, so one kept from an earlier visit is never used.
  const invoice = query.isFetchedAfterMount && !query.error ? query.data : undefined;

  async function download(): Promise<void> {
    const { data } = await query.refetch();
    if (data)
      await Linking.openURL(toServerUrl(data.pdf_url)).catch(() => showSnackbar('No app could open the PDF'));
  }

  if (useEarningsHidden()) return <EarningsHidden />;
  if (!invoice) {
    return (
      <Page>
        <QueryView query={{ ...query, data: undefined }}>{() => null}</QueryView>
      </Page>
    );
  }
  return (
    <>
      <Viewer pdfUrl={invoice.pdf_url} />
      <View style={styles.footer}>
        <Button
          mode="outlined"
          icon="download"
          label="Download PDF"
          needsNetwork
          onPress={() => void download()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ footer: { padding: SPACE.md, gap: SPACE.xs } });
