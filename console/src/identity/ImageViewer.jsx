import RotateRightOutlined from '@mui/icons-material/RotateRightOutlined';
import ZoomInOutlined from '@mui/icons-material/ZoomInOutlined';
import ZoomOutOutlined from '@mui/icons-material/ZoomOutOutlined';
import { Box, IconButton, Stack, Tooltip } from '@mui/material';
import { IDENTITY_IMAGE_LABELS } from '@stowhood/domain/identity';
import { useState } from 'react';
import { TransformComponent, TransformWrapper, useControls } from 'react-zoom-pan-pinch';
import { Panel } from '../components/Panel';
import { QueryState } from '../components/QueryState';
import { Segments } from '../components/Segments';
import { useIdentityImage } from './useIdentityImage';

const FULL_SIZE = { width: '100%', height: '100%' };
const CENTERED = { ...FULL_SIZE, display: 'grid', placeContent: 'center' };

/** Shows one of a check's images of `kinds` at a time, with zoom, pan and rotation. */
export function ImageViewer(props) {
  return (
    <TransformWrapper>
      <ImagePanel {...props} />
    </TransformWrapper>
  );
}

function ImagePanel({ title, checkId, kinds, height = 'max(300px, 42vh)' }) {
  const [kind, setKind] = useState(kinds[0]);
  const [quarterTurns, setQuarterTurns] = useState(0);
  const { zoomIn, zoomOut, resetTransform } = useControls();
  const imageQuery = useIdentityImage(checkId, kind);
  const labels = Object.fromEntries(kinds.map((value) => [value, IDENTITY_IMAGE_LABELS[value]]));

  function selectKind(nextKind) {
    setKind(nextKind);
    resetTransform();
  }

  const toolbar = (
    <Stack direction="row" alignItems="center" gap={0.5} sx={{ height: 44, my: -1 }}>
      {kinds.length > 1 && (
        <Segments label="Side" options={labels} value={kind} onChange={selectKind} />
      )}
      <ToolButton label="Zoom out" Icon={ZoomOutOutlined} onClick={() => zoomOut()} />
      <ToolButton label="Zoom in" Icon={ZoomInOutlined} onClick={() => zoomIn()} />
      <ToolButton
        label="Rotate"
        Icon={RotateRightOutlined}
        onClick={() => setQuarterTurns(quarterTurns + 1)}
      />
    </Stack>
  );

  return (
    <Panel title={title} action={toolbar} isFlush>
      <Box sx={{ height, mt: 1.5, containerType: 'size', bgcolor: 'action.hover' }}>
        <TransformComponent wrapperStyle={FULL_SIZE} contentStyle={CENTERED}>
          <QueryState query={imageQuery}>
            {(url) => <img src={url} alt={labels[kind]} style={buildImageStyle(quarterTurns)} />}
          </QueryState>
        </TransformComponent>
      </Box>
    </Panel>
  );
}

function buildImageStyle(quarterTurns) {
  const [width, height] = quarterTurns % 2 === 0 ? ['100cqw', '100cqh'] : ['100cqh', '100cqw'];
  return { width, height, objectFit: 'contain', rotate: `${quarterTurns * 90}deg` };
}

function ToolButton({ label, Icon, onClick }) {
  return (
    <Tooltip title={label}>
      <IconButton onClick={onClick}>
        <Icon fontSize="small" />
      </IconButton>
    </Tooltip>
  );
}
