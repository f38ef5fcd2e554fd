/** A signature is SVG path data in a fixed box, whatever the size of the pad that drew it. */

import { MAX_LENGTHS } from '@/domain/fieldLimits';

export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 360;
export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`;
export const SIGNATURE_STROKE_WIDTH = 5;

interface PadPoint {
  x: number;
  y: number;
}

function formatPoint({ x, y }: PadPoint, padWidth: number): string {
  const scaleCoordinate = (value: number, max: number): number =>
    Math.round(Math.min(max, Math.max(0, (value * SIGNATURE_WIDTH) / padWidth)));
  return `${scaleCoordinate(x, SIGNATURE_WIDTH)} ${scaleCoordinate(y, SIGNATURE_HEIGHT)}`;
}

function appendCommand(path: string, command: string): string {
  return path.length + command.length > MAX_LENGTHS.signaturePath ? path : path + command;
}

/** The zero-length line makes a tap show as a dot. */
export function startStroke(path: string, point: PadPoint, padWidth: number): string {
  return appendCommand(path, `M${formatPoint(point, padWidth)}l0 0`);
}

export function extendStroke(path: string, point: PadPoint, padWidth: number): string {
  return path && appendCommand(path, `L${formatPoint(point, padWidth)}`);
}

/** False for a blank pad and for accidental taps. */
export function hasStroke(path: string): boolean {
  return path.includes('L');
}
