import type { ChannelFrame } from '@/lib/signal/channelFrame';

const COLUMN_NAMES = ['t_ms', 'red', 'green', 'blue'];

function parseRow(line: string, lineNumber: number): ChannelFrame {
  const cells = line.split(',');
  if (cells.length !== COLUMN_NAMES.length) {
    throw new Error(
      `Line ${lineNumber}: expected ${COLUMN_NAMES.length} columns, found ${cells.length}`
    );
  }
  const [timestampMs, red, green, blue] = cells.map((cell, columnIndex) => {
    const value = cell.trim() === '' ? NaN : Number(cell);
    const location = `Line ${lineNumber}: ${COLUMN_NAMES[columnIndex]}`;
    if (!Number.isFinite(value)) throw new Error(`${location} is not a finite number`);
    if (columnIndex > 0 && (value < 0 || value > 255)) {
      throw new Error(`${location} is outside the range 0 to 255`);
    }
    return value;
  });
  return { timestampMs, red, green, blue };
}

/** Parses a `*.frames.csv` file. An error names the line and column, and quotes no value. */
export function parseFramesCsv(text: string): ChannelFrame[] {
  const [header, ...lines] = text.split(/\r?\n/);
  if (header.replace(/\s/g, '') !== COLUMN_NAMES.join()) {
    throw new Error(`Line 1: expected the header "${COLUMN_NAMES.join()}"`);
  }
  const frames: ChannelFrame[] = [];
  lines.forEach((line, lineIndex) => {
    if (line.trim() === '') return;
    const lineNumber = lineIndex + 2;
    const frame = parseRow(line, lineNumber);
    if (frames.length > 0 && frame.timestampMs < frames[frames.length - 1].timestampMs) {
      throw new Error(`Line ${lineNumber}: t_ms is less than in the previous row`);
    }
    frames.push(frame);
  });
  if (frames.length === 0) throw new Error('Expected at least one row after the header');
  return frames;
}
