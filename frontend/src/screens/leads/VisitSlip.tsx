import { type ReactElement, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { WebFrame } from '../../components/common/WebFrame';
import { useApiQuery } from '../../hooks/useApi';
import type { ScreenProps } from '../../navigation/params';
import { showSnackbar } from '../../stores/snackbar';
import { SPACE } from '../../styles/theme';
import { toServerUrl } from '../../utils/toServerUrl';

/** Keeps its first link, so that a renewed one does not reload the page. */
function Slip({ url }: { url: string }): ReactElement {
  const [first] = useState(url);
  return <WebFrame url={toServerUrl(first)} title="Visit slip" />;
}

export default function VisitSlip({ route }: ScreenProps<'VisitSlip'>): ReactElement {
  const link = useApiQuery('GET /leads/{id}/slip', { params: { id: route.params.id } }, { staleTime: 0 });

  async function openInBrowser(): Promise<void> {
    const { data, error } = await link.refetch();
    if (error) showSnackbar(error.message);
    else if (data)
      await Linking.openURL(toServerUrl(data.url)).catch(() => showSnackbar('No browser opened'));
  }

  // Links expire, so one kept from an earlier look is never used.
  if (!link.isFetchedAfterMount || !link.isSuccess) {
    return (
      <Page>
        <QueryView query={{ ...link, data: undefined }}>{() => null}</QueryView>
      </Page>
    );
  }
  return (
    <>
      <Slip url={link.data.url} />
      <View style={styles.footer}>
        <Button
          mode="outlined"
          label="Open to print or share"
          needsNetwork
          onPress={() => void openInBrowser()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ footer: { padding: SPACE.md, gap: SPACE.xs } });
