import './panel.css';

import { type PointerEvent, type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

import { Handle, type PanelProps, SLIDE_MS, usePanelStyles } from './panelParts';

/** A drag is judged as if it went on at its speed for this long, so that a flick is enough. */
const COAST_MS = 200;

/** The browser slides it. The phone's sheet takes eight frames here to measure itself first. */
export function Panel({ ref, onDraggedAway, children }: PanelProps): ReactNode {
  const panel = useRef<HTMLDivElement>(null);
  const grab = useRef({ y: 0, atMs: 0 });
  const [dragged, setDragged] = useState<number>();
  const [isAway, setAway] = useState(false);
  useImperativeHandle(ref, () => ({ expand: () => setAway(false) }), []);

  const start = ({ currentTarget, pointerId, clientY, timeStamp }: PointerEvent): void => {
    currentTarget.setPointerCapture(pointerId);
    grab.current = { y: clientY, atMs: timeStamp };
    setDragged(0);
  };
  const move = ({ clientY }: PointerEvent): void => {
    if (dragged !== undefined) setDragged(Math.max(clientY - grab.current.y, 0));
  };
  const release = ({ timeStamp }: PointerEvent): void => {
    const reach = (dragged ?? 0) * (1 + COAST_MS / (timeStamp - grab.current.atMs + 1));
    if (reach < panel.current!.offsetHeight / 2) return;
    setAway(true);
    onDraggedAway();
  };
  const style = {
    translate: isAway ? '0 100%' : `0 ${dragged ?? 0}px`,
    animationDuration: `${SLIDE_MS}ms`,
    transitionDuration: `${dragged === undefined ? SLIDE_MS : 0}ms`,
  };
  return (
    <div ref={panel} className="panel" style={style}>
      <View style={usePanelStyles().card}>
        <div
          className="panel-handle"
          onPointerDown={start}
          onPointerMove={move}
          onPointerUp={release}
          onLostPointerCapture={() => setDragged(undefined)}
        >
          <Handle />
        </div>
        {children}
      </View>
    </div>
  );
}
