import {
  Alert,
  Box,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Link,
  Stack,
  Typography,
} from '@mui/material';
import {
  describeDates,
  describeUnit,
  detailsTitle,
  NO_LONGER_VERIFIED,
  priceLines,
  REGULATOR_WEBSITE,
  summaryLines,
} from '@rel/domain/rules/buyerCard';
import { costDisclaimer, type CostLine, costSections } from '@rel/domain/rules/costSheet';
import { smallPicture } from '@rel/domain/rules/projects';
import type { BuyerCard } from '@rel/domain/schemas/buyerCard';
import { type ReactElement, useState } from 'react';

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

function DetailsDialog({ card, onClose }: { card: BuyerCard; onClose(): void }): ReactElement {
  const { cost_sheet: sheet } = card;
  return (
    <Dialog
      open
      fullWidth
      maxWidth="xs"
      onClose={onClose}
      slotProps={{ paper: { sx: { m: 1, width: '100%' } } }}
    >
      <DialogTitle sx={{ overflowWrap: 'anywhere' }}>{card.name}</DialogTitle>
      <DialogContent tabIndex={0} sx={{ display: 'grid', gap: 1.5, overflowWrap: 'anywhere' }}>
        <Lines lines={priceLines(card)} />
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
      </DialogContent>
      <DialogActions sx={{ '& > *': { minHeight: 44 } }}>
        <Button href={REGULATOR_WEBSITE} {...NEW_TAB}>
          Check with RERA
        </Button>
        <Button onClick={onClose}>Close</Button>
      </DialogActions>
    </Dialog>
  );
}

/** A project that the agent sent. It is short, because a chat opens at its end. */
export function ProjectCardMessage({ card }: { card: BuyerCard }): ReactElement {
  const { name, photos, brochure } = card;
  const [open, setOpen] = useState(false);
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
                  height: 120,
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
      <Lines lines={summaryLines(card)} />
      <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1, '& > *': { minHeight: 44, flexGrow: 1 } }}>
        <Button variant="contained" fullWidth onClick={() => setOpen(true)}>
          {detailsTitle(card)}
        </Button>
        <Button variant="outlined" color="inherit" href={card.map_link} {...NEW_TAB}>
          Map
        </Button>
        {brochure && (
          <Button variant="outlined" color="inherit" href={brochure} {...NEW_TAB}>
            Brochure
          </Button>
        )}
      </Stack>
      {open && <DetailsDialog card={card} onClose={() => setOpen(false)} />}
    </Stack>
  );
}
