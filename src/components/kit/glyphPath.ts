import type { LucideIconData, LucideIconNode } from '@lucide/icons';

function stroke([element, attributes]: LucideIconNode): string {
  const of = (name: string): number => Number(attributes[name] ?? 0);
  switch (element) {
    case 'path':
      // A path may open with a relative move, which counts from the origin.
      return `M0 0${attributes.d}`;
    case 'line':
      return `M${of('x1')} ${of('y1')}L${of('x2')} ${of('y2')}`;
    case 'circle': {
      const r = of('r');
      return `M${of('cx') - r} ${of('cy')}a${r} ${r} 0 0 1 ${2 * r} 0a${r} ${r} 0 0 1 ${-2 * r} 0z`;
    }
    case 'rect': {
      const r = of('rx');
      const [across, down] = [of('width') - 2 * r, of('height') - 2 * r];
      const corner = (x: number, y: number): string => `a${r} ${r} 0 0 1 ${x} ${y}`;
      return `M${of('x') + r} ${of('y')}h${across}${corner(r, r)}v${down}${corner(-r, r)}h${-across}${corner(-r, -r)}v${-down}${corner(r, -r)}z`;
    }
    default:
      throw new Error(`An icon's ${element} cannot be drawn.`);
  }
}

/** All of an icon's strokes as one SVG path. On a phone, each SVG element is a native view. */
export const glyphPath = (icon: LucideIconData): string => icon.node.map(stroke).join('');
