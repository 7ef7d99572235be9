import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, type ReactElement } from "react";

import { CaptureScreen } from "~/app/authenticated/CaptureScreen";
import { DocumentsScreen } from "~/app/authenticated/DocumentsScreen";
import { HomeScreen } from "~/app/authenticated/HomeScreen";
import { NewDocumentScreen } from "~/app/authenticated/NewDocumentScreen";
import { NoteEditorScreen } from "~/app/authenticated/NoteEditorScreen";
import { PhotoViewerScreen } from "~/app/authenticated/PhotoViewerScreen";
import { ProductionSettingsScreen } from "~/app/authenticated/ProductionSettingsScreen";
import { PropDetailScreen } from "~/app/authenticated/PropDetailScreen";
import { ScannerScreen } from "~/app/authenticated/ScannerScreen";
import { SearchScreen } from "~/app/authenticated/SearchScreen";
import { WarehouseFormScreen } from "~/app/authenticated/WarehouseFormScreen";
import { WarehouseScreen } from "~/app/authenticated/WarehouseScreen";
import { ProductionSummaryRecorder } from "~/components/productions/ProductionSummaryRecorder";
import { useOpenProduction, useProductionLoadState } from "~/hooks/useOpenProduction";
import { ProductionIdProvider } from "~/hooks/useProductionId";
import type { ProductionParamList, ScreenProps } from "~/types/navigation";

const Stack = createNativeStackNavigator<ProductionParamList>();

/** Keeps one production open, and so polled, while any of its screens is in the stack. */
export function ProductionNavigator({
  navigation,
  route,
}: ScreenProps<"Production">): ReactElement {
  const { productionId } = route.params;
  useOpenProduction(productionId);
  const isRemoved = useProductionLoadState() === "removed";

  useEffect(() => {
    if (isRemoved) navigation.popTo("Productions");
  }, [isRemoved, navigation]);

  return (
    <ProductionIdProvider value={productionId}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Warehouse" component={WarehouseScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="PropDetail" component={PropDetailScreen} />
        <Stack.Screen name="Documents" component={DocumentsScreen} />
        <Stack.Screen name="ProductionSettings" component={ProductionSettingsScreen} />
        <Stack.Group screenOptions={{ animation: "slide_from_bottom", gestureEnabled: false }}>
          <Stack.Screen name="WarehouseForm" component={WarehouseFormScreen} />
          <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
          <Stack.Screen name="Capture" component={CaptureScreen} />
          <Stack.Screen name="Scanner" component={ScannerScreen} />
          <Stack.Screen name="NewDocument" component={NewDocumentScreen} />
        </Stack.Group>
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ animation: "fade", gestureEnabled: false }}
        />
      </Stack.Navigator>
      <ProductionSummaryRecorder />
    </ProductionIdProvider>
  );
}
