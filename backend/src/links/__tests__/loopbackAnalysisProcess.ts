// The analysis process of the tests and benchmarks whose restaurant site runs on loopback.
import { runAnalysisProcess } from '../../analysis/runAnalysisProcess';
import { LOOPBACK_NETWORK } from './website';

await runAnalysisProcess(LOOPBACK_NETWORK);
