// Prints "N passed, N failed" from the test runners' JSON reports. The arguments are the names of
// the CI steps that failed. It has no dependencies, so that it also runs after a failed install.
import console from 'node:console';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';

const REPORT_DIRECTORY = path.join(import.meta.dirname, '../test-results/reports');
const EXPECTED_REPORTS = ['shared.vitest', 'server.vitest', 'mobile.jest', 'e2e.playwright'];

/** A file that fails to load reports no failed test, so it counts as one failure. */
function countJestResults({ numPassedTests, numFailedTests, testResults }) {
  const hasFailed = ({ status }) => status === 'failed';
  const crashedFiles = testResults.filter(
    (file) => hasFailed(file) && !file.assertionResults.some(hasFailed),
  );
  return { passed: numPassedTests, failed: numFailedTests + crashedFiles.length };
}

function countPlaywrightResults({ stats, errors }) {
  return { passed: stats.expected + stats.flaky, failed: stats.unexpected + errors.length };
}

/** Vitest writes Jest's report format. */
function readCounts(fileName) {
  const report = JSON.parse(readFileSync(path.join(REPORT_DIRECTORY, fileName), 'utf8'));
  return fileName.endsWith('.playwright.json')
    ? countPlaywrightResults(report)
    : countJestResults(report);
}

const failedSteps = process.argv.slice(2);
const fileNames = readdirSync(REPORT_DIRECTORY);
const missingReports = EXPECTED_REPORTS.filter((name) => !fileNames.includes(`${name}.json`));
if (missingReports.length > 0) {
  console.log(`No report from: ${missingReports.join(', ')}`);
  if (failedSteps.length === 0) {
    failedSteps.push('reports');
  }
}

const counts = fileNames.map(readCounts);
const passedCount = counts.reduce((total, { passed }) => total + passed, 0);
const failedTestCount = counts.reduce((total, { failed }) => total + failed, 0);

// A failed step counts as one failure, unless its failed tests are already counted.
const failedCount =
  failedTestCount + failedSteps.filter((step) => step !== 'test' || failedTestCount === 0).length;

if (failedSteps.length > 0) {
  console.log(`Failed steps: ${failedSteps.join(', ')}`);
}
console.log(`${passedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount > 0 || passedCount === 0 ? 1 : 0;
