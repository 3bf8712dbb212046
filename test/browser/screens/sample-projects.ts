import type { SeedFiles } from '../harness/options';

export const PYTHON_PROJECT_NAME = 'Weather station report for the spring term assignment';
export const LONG_FILE_NAME = 'compare_monthly_rainfall_between_all_stations.py';

export const MAIN_SOURCE = `"""Summarise a year of weather readings."""
import csv
import os

from stats import mean

with open("readings.csv", newline="") as file:
    rows = list(csv.DictReader(file))

print(f"Mean high: {mean([float(row['high']) for row in rows]):.1f} °C")
`;

export const PYTHON_PROJECT: SeedFiles = {
  'main.py': MAIN_SOURCE,
  'stats.py': 'def mean(values):\n    total = sum(values)\n    return total / len(values)\n',
  [LONG_FILE_NAME]: 'station = input("Which station? ")\nprint(station)\n',
  'archive of readings from earlier years/2024.csv': 'month,high\nJanuary,6.8\n',
  'readings.csv': `month,high,low,rainfall in millimetres,notes
January,7.2,1.4,83.1,Gauge frozen from the 4th to the 9th and again at the end of the month
February,8.1,1.2,60.4,
March,11.3,3.0,58.9,New thermometer
`,
  'README.md': `# Weather station

Summarises \`readings.csv\` by **month**.

- Highs and lows
- Rainfall

\`\`\`python
print(mean([7.2, 8.1, 11.3]))
\`\`\`
`,
  'pixel.gif': [...Buffer.from('R0lGODlhAQABAIAAAAAAAP///ywAAAAAAQABAAACAUwAOw==', 'base64')],
  'damaged.png': [0, 1, 2],
  'cache.db': [0, 1, 2],
  'stations.txt': [...Buffer.from('Zürich\nGenève\n', 'latin1')],
};

export const WEB_PROJECT: SeedFiles = {
  'index.html': '<!doctype html>\n<h1>Tide table</h1>\n<script src="tides.js"></script>\n',
  'tides.js': `console.log({ harbour: 'North quay', heights: [4.1, 0.8, 4.3, 0.6] });
console.warn('The table for next week has not been published yet');
drawChart();
`,
};
