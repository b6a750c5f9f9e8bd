import { DEMO_ASSETS } from './assets';
import { ROUTINE_CHECKS } from './routine-checks';
import { BOILER_LOG, COMPRESSOR_ROUND, COOLING_TOWER_ROUND, PUMP_ROUND } from './shift-rounds';

export { DEMO_ASSETS };

export const DEMO_PROCEDURES = [
  PUMP_ROUND,
  BOILER_LOG,
  COOLING_TOWER_ROUND,
  COMPRESSOR_ROUND,
  ...ROUTINE_CHECKS,
];

const assetTags = DEMO_ASSETS.map(({ tag_code, name }) => ({ tag_code, name }));
const nodeTags = DEMO_PROCEDURES.flatMap((procedure) => procedure.nodes)
  .filter((node) => !assetTags.some((tag) => tag.tag_code === node.tag_code))
  .map((node) => ({ tag_code: node.tag_code, name: node.title }));

/** Every tag on the demo site: the assets, then the nodes that have a tag of their own. */
export const DEMO_TAGS = [...assetTags, ...nodeTags];
