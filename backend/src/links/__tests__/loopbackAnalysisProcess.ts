// The analysis process of the tests whose restaurant site runs on loopback.
import { LOOPBACK_NETWORK } from './website';
import { analyzeSource } from '../../analysis/analyzeSource';
import { serveAnalyzer } from '../../analysis/serveAnalyzer';

serveAnalyzer((input, options) => analyzeSource(input, { ...options, network: LOOPBACK_NETWORK }));
