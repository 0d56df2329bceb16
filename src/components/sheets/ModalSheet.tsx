import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type JSX,
  type SetStateAction,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useTheme } from '../../themes/use-theme';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** The open nested sheets by id, lowest first. */
type Layers = ReadonlyMap<string, SheetPanelProps>;
type SetLayers = Dispatch<SetStateAction<Layers>>;

const SetLayersContext = createContext<SetLayers | null>(null);

interface SheetLayerProps {
  panel: SheetPanelProps;
  isCovered: boolean;
}

function SheetLayer({ panel, isCovered }: SheetLayerProps): JSX.Element {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden={isCovered}
      onAccessibilityEscape={panel.onClose}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={panel.onClose}
          style={StyleSheet.absoluteFill}
        />
        <SheetPanel {...panel} />
      </KeyboardAvoidingView>
    </View>
  );
}

interface OutermostSheetProps {
  panel: SheetPanelProps;
}

// Nested sheets share this Modal: when two nested Modals unmount together, iOS
// dismisses only the inner one, and the outer one then blocks every touch.
function OutermostSheet({ panel }: OutermostSheetProps): JSX.Element {
  const [layers, setLayers] = useState<Layers>(new Map());
  const topPanel = [...layers.values()].at(-1) ?? panel;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={topPanel.title}
      onRequestClose={topPanel.onClose}
    >
      <SetLayersContext value={setLayers}>
        <SheetLayer panel={panel} isCovered={panel !== topPanel} />
        {[...layers].map(([id, layer]) => (
          <SheetLayer key={id} panel={layer} isCovered={layer !== topPanel} />
        ))}
      </SetLayersContext>
    </Modal>
  );
}

interface NestedSheetProps {
  panel: SheetPanelProps;
  setLayers: SetLayers;
}

function NestedSheet({ panel, setLayers }: NestedSheetProps): null {
  const id = useId();

  // A KeyboardAvoidingView ignores a keyboard that was open before it mounted,
  // so this sheet would lie under the keyboard of the form that opened it.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useLayoutEffect(() => {
    setLayers(layers => new Map(layers).set(id, panel));
  }, [id, panel, setLayers]);

  useLayoutEffect(
    () => () =>
      setLayers(
        layers => new Map([...layers].filter(([layerId]) => layerId !== id)),
      ),
    [id, setLayers],
  );

  return null;
}

interface ModalSheetProps extends SheetPanelProps {
  isVisible: boolean;
}

/**
 * A sheet that opens from another one goes in that one's `children`. Its content
 * sees only the contexts that are provided above the outermost sheet.
 */
export function ModalSheet({
  isVisible,
  ...panel
}: ModalSheetProps): JSX.Element | null {
  const setLayers = useContext(SetLayersContext);
  if (!isVisible) {
    return null;
  }
  return setLayers === null ? (
    <OutermostSheet panel={panel} />
  ) : (
    <NestedSheet panel={panel} setLayers={setLayers} />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
});
