import type { LinkNetwork } from '../links/network';
import { analyzeSource } from './analyzeSource';
import { prepareAnalysis } from './prepareAnalysis';
import { lowerProcessPriority } from './processPriority';
import { serveAnalyzer } from './serveAnalyzer';

/** Serves the source that the argument of the process names. */
export async function runAnalysisProcess(network?: LinkNetwork): Promise<void> {
  lowerProcessPriority();
  await prepareAnalysis(process.argv[2] === 'photo' ? 'photo' : 'link');
  serveAnalyzer((input, options) => analyzeSource(input, { ...options, network }));
}
