import { Alert, Box, Button, Link, Stack, Typography } from '@mui/material';
import {
  describeDates,
  describeUnit,
  NO_LONGER_VERIFIED,
  REGULATOR_WEBSITE,
  unitPrice,
} from '@rel/domain/rules/buyerCard';
import { costDisclaimer, type CostLine, costSections } from '@rel/domain/rules/costSheet';
import { smallPicture } from '@rel/domain/rules/projects';
import type { BuyerCard } from '@rel/domain/schemas/buyerCard';
import type { ReactElement } from 'react';

/** The buyer's address holds their key to the chat, so it is not passed on. */
const NEW_TAB = { target: '_blank', rel: 'noreferrer' };

function Lines({ lines }: { lines: CostLine[] }): ReactElement {
  return (
    <Box component="dl" sx={{ m: 0, display: 'grid', gap: 0.5 }}>
      {lines.map(({ label, value, result }) => (
        <Stack
          key={label}
          direction="row"
          sx={{
            gap: 1.5,
            justifyContent: 'space-between',
            ...(result && { borderTop: 1, borderColor: 'divider', py: 0.5 }),
          }}
        >
          <Typography
            component="dt"
            variant="body2"
            color={result ? 'textPrimary' : 'textSecondary'}
            sx={{ fontWeight: result && 700 }}
          >
            {label}
          </Typography>
          <Typography component="dd" variant="body2" sx={{ flexShrink: 0, fontWeight: result ? 700 : 500 }}>
            {value}
          </Typography>
        </Stack>
      ))}
    </Box>
  );
}

export function ProjectCardMessage({ card }: { card: BuyerCard }): ReactElement {
  const { name, photos, brochure, cost_sheet: sheet } = card;
  return (
    <Stack role="group" aria-label={name} sx={{ gap: 1, py: 0.5, overflowWrap: 'anywhere' }}>
      {!card.verified && (
        <Alert severity="warning" role="note">
          {NO_LONGER_VERIFIED}
        </Alert>
      )}
      {photos.length > 0 && (
        <Stack direction="row" sx={{ gap: 0.5, overflowX: 'auto' }}>
          {photos.map((path, index) => (
            <Link key={index} href={path} {...NEW_TAB} sx={{ flex: photos.length > 1 ? '0 0 80%' : 1 }}>
              <Box
                component="img"
                src={smallPicture(path)}
                alt={`Photo ${index + 1} of ${photos.length}`}
                loading="lazy"
                sx={{
                  display: 'block',
                  width: '100%',
                  aspectRatio: 1.8,
                  objectFit: 'cover',
                  borderRadius: 1,
                }}
              />
            </Link>
          ))}
        </Stack>
      )}
      <div>
        <Typography sx={{ fontWeight: 700 }}>{name}</Typography>
        <Typography variant="body2" color="textSecondary">
          {card.locality} · {card.developer}
        </Typography>
      </div>
      <Lines
        lines={card.configurations.map((unit) => ({ label: describeUnit(unit), value: unitPrice(unit) }))}
      />
      <Typography variant="caption" color="textSecondary">
        {describeDates(card)}
        <br />
        RERA {card.regulator_id}
      </Typography>
      {sheet && (
        <>
          <Typography variant="body2" sx={{ fontWeight: 700 }}>
            Cost sheet for {describeUnit(sheet)}
          </Typography>
          <Lines lines={costSections(sheet).flat()} />
          <Typography variant="caption" color="textSecondary">
            {costDisclaimer(sheet)}
          </Typography>
        </>
      )}
      <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1, '& a': { minHeight: 44, flexGrow: 1 } }}>
        <Button variant="contained" href={card.map_link} {...NEW_TAB}>
          Map
        </Button>
        {brochure && (
          <Button variant="contained" href={brochure} {...NEW_TAB}>
            Brochure
          </Button>
        )}
        <Button variant="contained" href={REGULATOR_WEBSITE} {...NEW_TAB}>
          Check RERA
        </Button>
      </Stack>
    </Stack>
  );
}
