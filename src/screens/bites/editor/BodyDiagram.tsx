import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { BodyFigure } from '../../../components/illustrations/BodyFigure';
import {
  BODY_ASPECT_RATIO,
  getBodyZoneAt,
  type BodyView,
  type BodyZone,
} from '../../../components/illustrations/bodyZones';
import { getPetAreaAt, PET_ASPECT_RATIO } from '../../../components/illustrations/petAreas';
import { PetFigure } from '../../../components/illustrations/PetFigure';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import type { BodyLocation } from '../../../data/bites/bite';
import { spacing } from '../../../data/theme/layout';

const MAX_DIAGRAM_WIDTH = 300;
const VIEWS: BodyView[] = ['front', 'back'];

interface TapAreaProps {
  testID: string;
  width: number;
  aspectRatio: number;
  /** `x` and `y` run from 0 to 1. */
  onTap(x: number, y: number): void;
  children: ReactNode;
}

/** Reports where a press began. A touch that becomes a scroll reports nothing. */
function TapArea({ testID, width, aspectRatio, onTap, children }: TapAreaProps): ReactElement {
  const start = useRef({ x: 0, y: 0 });
  return (
    <Pressable
      testID={testID}
      tabIndex={-1}
      onPressIn={({ nativeEvent }) => {
        start.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
      }}
      onPress={() => onTap(start.current.x / width, (start.current.y * aspectRatio) / width)}
    >
      {children}
    </Pressable>
  );
}

function getSelectedZone(location: BodyLocation | null, view: BodyView): BodyZone | null {
  if (location?.bodyView !== view) return null;
  const { bodyArea: area, bodySide: side } = location;
  return area === 'ear' || area === 'tail' || area === 'other' ? null : { area, side };
}

interface BodyDiagramProps {
  isPet: boolean;
  location: BodyLocation | null;
  onChange(location: BodyLocation): void;
}

/** Hidden from screen readers, which use the list of the same locations. */
export function BodyDiagram({ isPet, location, onChange }: BodyDiagramProps): ReactElement {
  const { t } = useTranslation('bites');
  const width = Math.min(useTheme().contentWidth - 2 * spacing.lg, MAX_DIAGRAM_WIDTH);
  const area = location?.bodyArea;

  function selectBodyZone(bodyView: BodyView, x: number, y: number): void {
    const zone = getBodyZoneAt(bodyView, x, y);
    onChange({ bodyArea: zone.area, bodySide: zone.side, bodyView });
  }

  return (
    <View aria-hidden style={styles.figures}>
      {isPet ? (
        <TapArea
          testID="pet-diagram"
          width={width}
          aspectRatio={PET_ASPECT_RATIO}
          onTap={(x, y) =>
            onChange({ bodyArea: getPetAreaAt(x, y), bodySide: null, bodyView: null })
          }
        >
          <PetFigure
            width={width}
            selectedArea={area === 'arm' || area === 'other' ? null : area}
          />
        </TapArea>
      ) : (
        VIEWS.map((view) => (
          <View key={view} style={{ width: width / 2 }}>
            <TapArea
              testID={`body-diagram-${view}`}
              width={width / 2}
              aspectRatio={BODY_ASPECT_RATIO}
              onTap={(x, y) => selectBodyZone(view, x, y)}
            >
              <BodyFigure
                view={view}
                width={width / 2}
                selectedZone={getSelectedZone(location, view)}
              />
            </TapArea>
            <Text variant="caption" color="textSecondary" align="center" maxScale={1.4}>
              {t(`editor.${view}`)}
            </Text>
          </View>
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
