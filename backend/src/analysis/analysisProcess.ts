// Entry point of the child processes of `AnalyzerPool`.
import { runAnalysisProcess } from './runAnalysisProcess';

await runAnalysisProcess();
