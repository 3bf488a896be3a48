import type {ReactNode} from 'react';
import {useIsScreenActive} from '../../hooks/useIsScreenActive';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {Screen} from '../common/Screen';

export interface ToolScreenProps {
  title: string;
  children: ReactNode;
  /** One `IconButton`. */
  headerAction?: ReactNode;
  /** Actions that stay visible below the content. */
  footer?: ReactNode;
  /** False while the tool lacks its sensor or its permission. */
  isMeasuring?: boolean;
}

/** The frame of every tool. It keeps the screen awake while the tool measures. */
export function ToolScreen({
  isMeasuring = true,
  ...screenProps
}: ToolScreenProps) {
  const isScreenActive = useIsScreenActive();
  useKeepAwake(isScreenActive && isMeasuring);

  return <Screen kind="detail" {...screenProps} />;
}
