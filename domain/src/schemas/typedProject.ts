import { z } from 'zod';
import { parseRupees } from '../rules/money';
import { readAngle, readArea, readDay, readFlag, readNumber, withDecimalPoint } from '../rules/spellings';
import { day, typed } from './fields';
import { configurationFields, HIGHEST_COMMISSION_PCT, projectFields } from './project';

const price = typed(
  (input) => parseRupees(withDecimalPoint(input)),
  'Use one amount in whole rupees, such as 85,00,000 or 85 L or 1.25 Cr',
).pipe(configurationFields.price_min);

const readPercent = (input: string): number | null => readNumber(input, /%$/);

// A percent cell that has lost its format holds 0.02 for 2 %.
const commission = z
  .string()
  .refine(
    (input) => input.includes('%') || (readPercent(input) || Infinity) > HIGHEST_COMMISSION_PCT / 100,
    'This could be a fraction or a percentage. Write it with its sign, as in 2%',
  )
  .pipe(typed(readPercent, 'Use a percentage, such as 2 or 2.25%'))
  .pipe(projectFields.commission_pct);

const typedDay = typed(
  readDay,
  'Use a real date with the day first, such as 31-12-2028, or a month: Dec 2028',
).pipe(day);

/** A project's fields as text, in a sheet or a form. Each is read, then held to the API's own rule. */
export const typedProjectFields = {
  name: projectFields.name,
  developer: projectFields.developer,
  regulator_id: projectFields.regulator_id,
  locality: projectFields.locality,
  lat: typed((input) => readAngle(input, 'ns'), `Use one latitude, such as 12.9698 or 12°58'11"N`).pipe(
    projectFields.lat,
  ),
  lng: typed((input) => readAngle(input, 'ew'), `Use one longitude, such as 77.75 or 77°45'00"E`).pipe(
    projectFields.lng,
  ),
  possession: typedDay,
  commission_pct: commission,
  score: typed((input) => readNumber(input, /\/100$/), 'Use a whole number from 0 to 100').pipe(
    projectFields.score,
  ),
  label: configurationFields.label,
  carpet_sqft: typed(
    readArea,
    'Use an area such as 1,250 or 1133 - 1384. Unless it is in square feet, add sq m or sq yd',
  ).pipe(configurationFields.carpet_sqft),
  price_min: price,
  price_max: price,
  sold_out: typed((input) => readFlag(input, ['soldout', 'sold'], ['available', 'onsale']), 'Use Yes or No'),
  rera_valid_until: typedDay,
  completed: typed(
    (input) => readFlag(input, ['completed'], ['ongoing', 'newprojectlaunch', 'underconstruction']),
    'Use Yes or No',
  ),
};
