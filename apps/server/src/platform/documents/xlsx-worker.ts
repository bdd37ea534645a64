// Writes one XLSX file on its own thread, since a large one takes seconds without a pause.
import { parentPort, workerData } from 'node:worker_threads';
import writeXlsx from 'write-excel-file/node';

const [header = [], ...body] = workerData as (string | number | null)[][];
const cells = [
  header.map((title) => ({ value: String(title), fontWeight: 'bold' as const })),
  ...body,
];
const columns = header.map(() => ({ width: 20 }));
parentPort?.postMessage(await writeXlsx(cells, { stickyRowsCount: 1, columns }).toBuffer());
