import { toBuyerCard } from '@rel/domain/rules/buyerCard';
import { randomId } from '@rel/domain/rules/randomId';
import { type CostSheet, costTermsSchema } from '@rel/domain/schemas/costSheet';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import * as Crypto from 'expo-crypto';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { ErrorCard } from '../../../components/common/Callout';
import { EmptyView } from '../../../components/common/EmptyView';
import { Icon } from '../../../components/common/Icon';
import { QueryView } from '../../../components/common/QueryView';
import { SearchField } from '../../../components/common/SearchField';
import { Text } from '../../../components/common/Text';
import { SwitchRow } from '../../../components/SwitchRow';
import { useApiMutation } from '../../../hooks/useApi';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useOpenLeads } from '../../../hooks/useLeads';
import { usePalette } from '../../../hooks/usePalette';
import type { CachedProject } from '../../../hooks/useProject';
import { useRowShiftGuard } from '../../../hooks/useRowShiftGuard';
import { showSnackbar } from '../../../stores/snackbar';
import { SPACE } from '../../../styles/theme';
import { Sheet } from '../parts/Sheet';
import { Touchable } from '../parts/Touchable';
import { BuyerCardView } from './BuyerCardView';

const TITLE = 'Send to a buyer';
const LEADS_SHOWN = 5;

interface ChooserProps {
  leads: AgentLead[];
  chosen: AgentLead | undefined;
  onChoose(id: string): void;
}

function LeadChooser({ leads, chosen, onChoose }: ChooserProps): ReactElement {
  const { primaryText } = usePalette();
  const [search, setSearch] = useState('');
  const shown = leads
    .filter(({ buyer, project }) =>
      `${buyer.first_name} ${buyer.masked_ref} ${project.name}`
        .toLowerCase()
        .includes(search.trim().toLowerCase()),
    )
    .slice(0, LEADS_SHOWN);
  useRowShiftGuard(
    shown.map(({ id }) => id),
    search,
  );
  return (
    <>
      {leads.length > LEADS_SHOWN && (
        <SearchField label={`Find among ${leads.length} buyers`} value={search} onChange={setSearch} />
      )}
      {!shown.length && <Text tone="neutral">None of your open leads has that name.</Text>}
      <View role="radiogroup" aria-label="Buyer">
        {shown.map(({ id, buyer, project }) => (
          <Touchable
            key={id}
            role="radio"
            aria-checked={id === chosen?.id}
            onPress={() => onChoose(id)}
            style={styles.lead}
          >
            {id === chosen?.id ? (
              <Icon name="check-circle" color={primaryText} />
            ) : (
              <Icon name="circle-outline" />
            )}
            <View style={styles.fill}>
              <Text variant="bodyLarge" numberOfLines={1}>
                {buyer.first_name}
              </Text>
              <Text variant="bodySmall" tone="neutral" numberOfLines={1}>
                {buyer.masked_ref} · {project.name}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </>
  );
}

interface SendSheetProps {
  project: CachedProject;
  costSheet: CostSheet | null;
  onShare(): void;
  onClose(): void;
}

/** Posts the project into the chat of one of the agent's open leads. */
export function SendSheet({ project, costSheet, onShare, onClose }: SendSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const open = useOpenLeads();
  const { mutateAsync, isPending, error } = useApiMutation('POST /leads/{id}/project-cards');
  const [chosenId, setChosenId] = useState<string>();
  const [withCosts, setWithCosts] = useState(true);
  const attempt = useRef({ content: '', id: '' });

  const isHere = (lead: AgentLead): number => Number(lead.project_id === project.id);
  const leads = open.items.map(({ lead }) => lead).sort((a, b) => isHere(b) - isHere(a));
  const chosen = leads.find(({ id }) => id === chosenId);
  const sheet = withCosts ? costSheet : null;

  function send({ id, buyer }: AgentLead): void {
    const draft = {
      project_id: project.id,
      cost_sheet: sheet ? { ...costTermsSchema.parse(sheet), label: sheet.label } : undefined,
    };
    // Sent again unchanged, it keeps its id, so a lost reply cannot double it.
    const content = JSON.stringify(draft);
    if (attempt.current.content !== content) attempt.current = { content, id: randomId(Crypto) };
    const sent = (): void => {
      onClose();
      showSnackbar(`Sent to ${buyer.first_name}`, {
        label: 'Open chat',
        onPress: () => navigation.navigate('Chat', { id }),
      });
    };
    // A failure shows above the button.
    mutateAsync({ params: { id }, body: { ...draft, id: attempt.current.id } }).then(sent, () => undefined);
  }

  if (!leads.length)
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <QueryView query={open}>
          {() => (
            <EmptyView
              icon="message-text-outline"
              title="No open leads"
              hint="A project goes into a lead's chat. For anyone else, share it as text."
              action={{ label: 'Share as text', onPress: onShare }}
            />
          )}
        </QueryView>
      </Sheet>
    );
  const footer = (
    <View style={styles.footer}>
      <ErrorCard failure={error} />
      <Button
        icon="send"
        label={chosen ? `Send to ${chosen.buyer.first_name}` : 'Choose a buyer'}
        needsNetwork
        busy={isPending}
        disabled={!chosen}
        onPress={() => chosen && send(chosen)}
      />
    </View>
  );
  return (
    <Sheet title={TITLE} onClose={onClose} footer={footer}>
      <LeadChooser leads={leads} chosen={chosen} onChoose={setChosenId} />
      {costSheet && <SwitchRow label="Include the cost sheet" value={withCosts} onChange={setWithCosts} />}
      <BuyerCardView card={toBuyerCard(project, sheet)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  lead: { gap: SPACE.md, paddingVertical: SPACE.xs },
  fill: { flex: 1 },
  footer: { flex: 1, gap: SPACE.sm },
});
