import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { PropStatus } from "~/types/entities";

/** Screens inside the open production. A null `warehouseId` is the Unassigned section. */
export type ProductionParamList = {
  Home: undefined;
  Warehouse: { warehouseId: string | null };
  WarehouseForm: { warehouseId: string } | undefined;
  Search: { status: PropStatus } | undefined;
  PropDetail: { propId: string };
  NoteEditor: { propId: string };
  PhotoViewer: { propId: string; photoIndex: number };
  Capture: { warehouseId?: string | null } | undefined;
  Scanner: { warehouseId: string | null } | undefined;
  Documents: undefined;
  NewDocument: { warehouseId?: string; propIds?: string[] } | undefined;
  ProductionSettings: undefined;
};

export type RootParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  Productions: undefined;
  Production: { productionId: string };
  InviteScanner: undefined;
  ShareReceiver: undefined;
  WaitingChanges: undefined;
  Profile: undefined;
  Language: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

type AppParamList = RootParamList & ProductionParamList;

export type ScreenProps<Name extends keyof AppParamList> = NativeStackScreenProps<
  AppParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends AppParamList {}
  }
}
