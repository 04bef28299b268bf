const unit = (type, carpet_sqft, price_min, price_max, price_per_sqft, est_earning, sold_out) => ({
  type,
  label: type,
  carpet_sqft,
  price_min,
  price_max,
  price_per_sqft,
  est_earning,
  sold_out,
});

export const PROJECT = {
  id: 'sample',
  name: 'Sample Heights',
  developer: 'Sample Builders',
  regulator_id: 'PRM/KA/RERA/1251/446/PR/190826/008878',
  verified: true,
  saved: false,
  score: 84,
  locality: 'Whitefield',
  lat: 12.9698,
  lng: 77.75,
  possession: '2028-12-31',
  commission_pct: 2,
  photos: [],
  completed: false,
  rera_valid_until: null,
  payout_days: null,
  priced_at: '2026-12-28T06:00:00.000Z',
  configurations: [
    unit('2 BHK', 900, 8_000_000, 9_000_000, 9444, 119_000, false),
    unit('3 BHK', 1300, 12_000_000, 14_000_000, 10_000, 182_000, true),
  ],
};
