/** Invented data in the layout of each supported app. */
import { strToU8, zipSync } from 'fflate';

export function joinLines(...lines: string[]): string {
  return `${lines.join('\n')}\n`;
}

export function buildZip(textsByPath: Record<string, string>): Uint8Array {
  const members = Object.entries(textsByPath).map(([path, text]) => [path, strToU8(text)]);
  return zipSync(Object.fromEntries(members));
}

export const CSV_FIXTURES = {
  myFitnessPalMeals: joinLines(
    'Date,Meal,Calories,Fat (g),Saturated Fat,Sodium (mg),Carbohydrates (g),Fiber,Sugar,Protein (g),Note',
    '2025-10-20,Lunch,642.5,21.5,6.0,880.0,74.0,7.5,11.0,35.0,',
    '2025-10-21,Second breakfast,205.0,8.0,1.0,40.0,25.0,3.0,14.0,6.5,',
  ),
  myFitnessPalWeights: joinLines('Date,Weight', '2025-10-20,172.5', '2025-10-27,171.0'),
  cronometerServings: joinLines(
    'Day,Time,Group,Food Name,Amount,Energy (kcal),Net Carbs (g),Carbs (g),Fat (g),Protein (g)',
    '2025-10-20,7:15 AM,Breakfast,"Pancake, Buckwheat","3.00 each - 4"" wide",237.40,28.0,32.1,8.7,9.0',
    '2025-10-21,,Uncategorized,Kefir,250.00 g,104.00,12.0,12.0,2.5,',
  ),
  cronometerBiometrics: joinLines(
    'Day,Time,Group,Metric,Unit,Amount',
    '2025-10-20,6:40 AM,Uncategorized,Weight,kg,66.4',
    '2025-10-20,,Uncategorized,Body Fat,%,24.5',
    '2025-10-22,,Uncategorized,Weight (Garmin),lbs,150.0',
  ),
  loseItFoods: joinLines(
    'Date,Name,Icon,Meal,Quantity,Units,Calories,Deleted,Fat (g),Protein (g),Carbohydrates (g),Sodium (mg)',
    '10/02/2025,"Burrito, Bean",Burrito,Lunch,2,Each,"1,240",0,41.5,48,168,2400',
    '10/02/2025,Cola,Soda,Lunch,1,Can,140,1,0,0,39,45',
    '10/03/2025,Plum,Plum,Evening Snacks,2,Each,61,0,n/a,n/a,n/a,n/a',
  ),
  loseItWeek: joinLines(
    'Date,Name,Type,Quantity,Units,Calories',
    '10/02/2025,Risotto,Dinner,1,Serving,530',
    '10/02/2025,Rowing,Exercise,30,Minutes,260',
  ),
  loseItWeights: joinLines(
    'Date,Weight,Last Updated,Deleted',
    '10/02/2025,88.2,2025-10-02T07:00:00+0200,false',
    '10/03/2025,98.1,2025-10-03T07:00:00+0200,true',
  ),
  libra5: joinLines(
    '#Version:5',
    '#Units:lbs',
    '',
    '#date;weight;weight trend;body fat;body fat trend;comment',
    '2025-10-20 06:30:00;200.0;201.5;;;new scale, old floor',
  ),
  libra6: joinLines(
    '#Version: 6',
    '#Units: kg',
    '',
    '#date;weight;weight trend;body fat;body fat trend;muscle mass;muscle mass trend;log',
    '2025-10-20T11:00:00.000Z;91.3;91.6;;;;;',
  ),
  openScale1: joinLines('02.10.2025 07:05,59.8,0.0,0.0,0.0,', '03.10.2025 07:10,59.5,0.0,0.0,0.0,'),
  openScale2: joinLines(
    '"biceps","bone","calories","comment","dateTime","fat","water","weight"',
    '31.0,0.0,0.0,"","2025-10-22 08:00",0.0,0.0,0.0',
    '0.0,0.0,1500.0,"","2025-10-20 08:00",22.5,0.0,59.2',
  ),
  openScale3: joinLines(
    'DATE,TIME,BICEPS,CALORIES,COMMENT,WEIGHT',
    '2025-10-20,21:15:02.417,,,,131.0',
    '2025-10-20,07:02:44,,,,130.0',
    '2025-10-21,07:00:00,31.0,,,',
  ),
  withings: joinLines(
    'Date,"Weight (lb)","Fat mass (lb)","Bone mass (lb)",Comments',
    '"2025-10-21 07:12:09",180.0,41.2,7.0,',
  ),
  withingsLegacy: joinLines(
    'Datum,"Gewicht (kg)","Fettmasse (kg)","Fettfreie Masse (kg)",Kommentare',
    '"2013-11-05 19:30 Uhr",84.9,,,',
    '"2013-11-05 6:45 Uhr",83.7,,,',
  ),
};
