// Scores the pulse detector against reference recordings. See docs/signal-processing.md.
// Usage: npm run score -- DIRECTORY [--perturb]
import { parseArgs } from 'node:util';

import { PERTURBATIONS } from './perturbations';
import { loadRecordings, type Recordings } from './recordings';
import { createAccuracyReport, type ReportRow } from './report';

type Figures = Record<string, number>;

function roundFigures(figures: Figures): Figures {
  return Object.fromEntries(
    Object.entries(figures).map(([name, value]) => [name, Number(value.toPrecision(3))])
  );
}

function printRows(rows: ReportRow<Figures>[]): void {
  const entries = rows.map(({ name, metrics, gateOpenSeconds }) => [
    name,
    roundFigures({ ...metrics, gateOpenSeconds }),
  ]);
  console.table(Object.fromEntries(entries));
}

function printPerturbedFigures(recordings: Recordings): void {
  const entries = Object.entries(PERTURBATIONS).map(([name, perturbRecordings]) => [
    name,
    roundFigures(createAccuracyReport(perturbRecordings(recordings)).pooled),
  ]);
  console.table(Object.fromEntries(entries));
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { perturb: { type: 'boolean' } },
});
if (positionals.length === 1) {
  const recordings = loadRecordings(positionals[0]);
  const { beatRows, rateRows, pooled } = createAccuracyReport(recordings);
  printRows(beatRows);
  printRows(rateRows);
  if (values.perturb) printPerturbedFigures(recordings);
  console.log(JSON.stringify(roundFigures(pooled)));
} else {
  console.error('Expected one DIRECTORY. Usage: npm run score -- DIRECTORY [--perturb]');
  process.exitCode = 2;
}
