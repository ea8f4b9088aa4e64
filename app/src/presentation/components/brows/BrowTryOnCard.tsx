import type { BrowTryOn } from '@featherline/contract/browTryOns';
import { StyleSheet } from 'react-native';
import {
  formatThickness,
  labelsByBrowShape,
  labelsByBrowTone,
  labelsByFaceShape,
} from '../../../domain/brows/labels';
import { radius } from '../../theme/metrics';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { Caption, Text } from '../common/Text';
import { IllustratedFace } from './IllustratedFace';

interface BrowTryOnCardProps {
  browTryOn: BrowTryOn;
  title: string;
}

function Detail({
  label,
  value,
}: {
  label: string;
  value: string;
}): React.JSX.Element {
  return (
    <Column accessible gap="none" style={styles.detail}>
      <Caption>{label}</Caption>
      <Text variant="bodyBold">{value}</Text>
    </Column>
  );
}

export function BrowTryOnCard({
  browTryOn,
  title,
}: BrowTryOnCardProps): React.JSX.Element {
  const { shapeId, thickness, tone, faceShape } = browTryOn;

  return (
    <Card>
      <Column gap="none">
        <Text variant="captionBold" color="primary" role="heading">
          {title}
        </Text>
        <Text variant="smallTitle">{labelsByBrowShape[shapeId]}</Text>
      </Column>
      <IllustratedFace
        faceShape={faceShape}
        overlay={{ browStyle: browTryOn }}
        eyeLineY={84}
        scale={1.16}
        style={styles.drawing}
      />
      <Row wrap gap="sm">
        <Detail label="Thickness" value={formatThickness(thickness)} />
        <Detail label="Tone" value={labelsByBrowTone[tone]} />
        <Detail label="Face shape" value={labelsByFaceShape[faceShape]} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { height: 120, borderRadius: radius.control, overflow: 'hidden' },
  detail: { flexGrow: 1 },
});
