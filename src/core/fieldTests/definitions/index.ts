import type { FieldTest } from '../fieldTest';
import type { ProtocolId } from '../testResult';
import { bolt } from './bolt';
import { ftp } from './ftp';
import { gacon } from './gacon';
import { ift3015 } from './ift3015';
import { leger } from './leger';
import { repeatedSprints } from './repeatedSprints';
import { cooper, halfCooper, run2km } from './trackRuns';
import { tTest } from './tTest';
import { yoyoIr1, yoyoIr2 } from './yoyo';

export const FIELD_TESTS: Record<ProtocolId, FieldTest> = {
  leger,
  gacon,
  cooper,
  'half-cooper': halfCooper,
  'run-2km': run2km,
  'ift-30-15': ift3015,
  'yoyo-ir1': yoyoIr1,
  'yoyo-ir2': yoyoIr2,
  't-test': tTest,
  'repeated-sprints': repeatedSprints,
  ftp,
  bolt,
};
