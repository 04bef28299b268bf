import { formatIstDateTime } from '@rel/domain/rules/ist';
import {
  nextOfferHoursStart,
  type OfferHours as Hours,
  withinOfferHours,
} from '@rel/domain/rules/offerHours';
import { offerHoursSchema } from '@rel/domain/schemas/agent';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { Button } from '../../../components/common/Button';
import { Callout, ErrorCard } from '../../../components/common/Callout';
import { Card } from '../../../components/common/Card';
import { CheckboxChips } from '../../../components/common/Chip';
import { Page } from '../../../components/common/Page';
import { QueryView } from '../../../components/common/QueryView';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { HelperText } from '../../../components/common/TextField';
import { LeaveGuard } from '../../../components/LeaveGuard';
import { SwitchRow } from '../../../components/SwitchRow';
import { useNow } from '../../../hooks/useApi';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useMe } from '../../../hooks/useMe';
import { useSaveProfile } from '../../../hooks/useProfile';
import { showSnackbar } from '../../../stores/snackbar';
import { ClockField } from './ClockField';
import { DAY_NAMES, formatOfferHours, WEEK } from './hoursText';

/** Buyers visit at weekends too. */
const SUGGESTED: Hours = { days: WEEK, from: '09:00', to: '20:00' };
const DAY_OPTIONS = WEEK.map(String);

function Preview({ hours }: { hours: Hours | null }): ReactElement {
  const now = useNow();
  const next = hours && !withinOfferHours(hours, now) && nextOfferHoursStart(hours, now);
  const when = next ? `Next offers: ${formatIstDateTime(next, now)}` : 'That includes now';
  const text = hours
    ? `${formatOfferHours(hours)}. ${when}.`
    : 'You can get offers at any hour while Taking leads is on.';
  return <Callout tone="primary" icon="clock-outline" text={text} />;
}

function HoursForm({ saved }: { saved: Hours | null }): ReactElement {
  const navigation = useAppNavigation();
  const [limited, setLimited] = useState(saved !== null);
  const [hours, setHours] = useState(saved ?? SUGGESTED);
  const chosen = limited ? hours : null;
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: useSaveProfile(),
    networkMode: 'always',
  });
  const problems = offerHoursSchema.safeParse(chosen).error?.issues ?? [];
  const errorOf = (field: keyof Hours): string | undefined =>
    problems.find(({ path }) => path[0] === field)?.message;
  const changed = formatOfferHours(chosen) !== formatOfferHours(saved);

  // After a render in which the guard is down.
  useEffect(() => {
    if (!isSuccess) return;
    showSnackbar('Offer hours saved');
    navigation.goBack();
  }, [isSuccess, navigation]);

  return (
    <>
      <Card>
        <SwitchRow label="Only at certain hours" value={limited} onChange={setLimited} />
        <Text tone="neutral">
          Outside them you keep your place in the queue, get no misses and send no location.
        </Text>
        {limited && (
          <>
            <CheckboxChips
              label="Days"
              options={DAY_OPTIONS}
              value={hours.days.map(String)}
              getLabel={(day) => DAY_NAMES[Number(day)] ?? day}
              onChange={(days) => setHours({ ...hours, days: days.map(Number) })}
            />
            <HelperText error={errorOf('days')} />
            <Row wrap>
              <ClockField label="From" value={hours.from} onChange={(from) => setHours({ ...hours, from })} />
              <ClockField label="Until" value={hours.to} onChange={(to) => setHours({ ...hours, to })} />
            </Row>
            <HelperText
              error={errorOf('to')}
              hint={hours.to <= hours.from ? 'Ends on the next day.' : undefined}
            />
          </>
        )}
      </Card>
      {!problems.length && <Preview hours={chosen} />}
      <ErrorCard failure={error} />
      <Button
        label="Save"
        needsNetwork
        busy={isPending}
        disabled={problems.length > 0 || !changed}
        onPress={() => mutate({ offer_hours: chosen })}
      />
      <LeaveGuard active={changed && !isSuccess} />
    </>
  );
}

export default function OfferHours(): ReactElement {
  return (
    <Page>
      <QueryView query={useMe()}>{(me) => <HoursForm saved={me.offer_hours ?? null} />}</QueryView>
    </Page>
  );
}
