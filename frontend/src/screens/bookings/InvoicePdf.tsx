import { type ReactElement, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Action } from '../../components/common/Action';
import { Loaded } from '../../components/common/Loaded';
import { Page } from '../../components/common/Page';
import { WebFrame } from '../../components/common/WebFrame';
import { useApiQuery } from '../../hooks/useApi';
import type { ScreenProps } from '../../navigation/params';
import { say } from '../../stores/snacks';
import { SPACE } from '../../styles/theme';
import { reachable } from '../../utils/reachable';

/** Keeps its first link, so that a renewed one does not reload the page. */
function Viewer({ pdfUrl }: { pdfUrl: string }): ReactElement {
  const [url] = useState(`${reachable(pdfUrl)}&view=page`);
  return <WebFrame url={url} title="Invoice PDF" />;
}

export default function InvoicePdf({ route }: ScreenProps<'InvoicePdf'>): ReactElement {
  const query = useApiQuery('GET /invoices/{id}', { params: { id: route.params.id } }, { staleTime: 0 });
  // Links expire, so one kept from an earlier visit is never used.
  const invoice = query.isFetchedAfterMount && !query.error ? query.data : undefined;

  async function download(): Promise<void> {
    const { data } = await query.refetch();
    if (data) await Linking.openURL(reachable(data.pdf_url)).catch(() => say('No app could open the PDF'));
  }

  if (!invoice) {
    return (
      <Page>
        <Loaded query={{ ...query, data: undefined }}>{() => null}</Loaded>
      </Page>
    );
  }
  return (
    <>
      <Viewer pdfUrl={invoice.pdf_url} />
      <View style={styles.footer}>
        <Action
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
