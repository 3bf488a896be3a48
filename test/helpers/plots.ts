import {screen} from '@testing-library/react-native';

const LINE_PATH_PATTERN = /^M\d+ \d+(L\d+ \d+)+$/;

/**
 * Returns each line that a `LinePlot` draws inside `container`, as the heights of
 * its points from left to right, in whole percent of the plot's height.
 */
export function getPlottedLines(container = screen.root): number[][] {
  return container
    .findAll(node => node.type === 'RNSVGSvgView')
    .flatMap(svg => {
      // The view box has a margin of -minY above and below the plot.
      const plotHeight = svg.props.vbHeight + 2 * svg.props.minY;
      return svg
        .findAll(
          node =>
            node.type === 'RNSVGPath' && LINE_PATH_PATTERN.test(node.props.d),
        )
        .map(path =>
          Array.from(path.props.d.matchAll(/ (\d+)/g), ([, y]) =>
            Math.round(100 * (1 - Number(y) / plotHeight)),
          ),
        );
    });
}

/** Returns the heights of each line's first and last points, in percent. */
export function getLineEnds(container = screen.root) {
  return getPlottedLines(container).map(line => [line[0], line.at(-1)]);
}
