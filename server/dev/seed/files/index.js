import {
  createContract,
  createMeterReadings,
  createRoofPlan,
  createSafetyBriefing,
} from './documents.js';
import { drawGauge, drawSwitchboard, drawValve } from './equipmentScenes.js';
import {
  drawDepot,
  drawHarbor,
  drawMarquee,
  drawReservoir,
  drawSolarRoof,
} from './outdoorScenes.js';
import { renderScene } from './shapes.js';

const definePhoto = (drawScene) => () => renderScene(drawScene());

/** File name → function that returns the content. */
export const fileGenerators = {
  'Solar panels.jpg': definePhoto(drawSolarRoof),
  'Pressure gauge.jpg': definePhoto(drawGauge),
  'North depot.jpg': definePhoto(drawDepot),
  'East Quay.jpg': definePhoto(drawHarbor),
  'Hilltop reservoir.jpg': definePhoto(drawReservoir),
  'Inlet valve.jpg': definePhoto(drawValve),
  'Switchboard.jpg': definePhoto(drawSwitchboard),
  'Marquee.jpg': definePhoto(drawMarquee),
  'Roof plan.pdf': createRoofPlan,
  'Safety briefing.pdf': createSafetyBriefing,
  'Warehouse 3 contract.pdf': createContract,
  'Meter readings Q4.csv': createMeterReadings,
};
