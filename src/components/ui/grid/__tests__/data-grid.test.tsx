import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useController, useForm, type Control } from "react-hook-form";
import { I18nextProvider } from "react-i18next";

import { DataGrid } from "@/components/ui/grid/data-grid";
import { GridRowHeader } from "@/components/ui/grid/grid-headers";
import { GridInputCell } from "@/components/ui/grid/grid-input-cell";
import { AppServicesContext } from "@/hooks/use-app-services";
import { useGridSelection, type GridSelection } from "@/hooks/use-grid-selection";
import { createI18n } from "@/i18n/create-i18n";
import { createAppServices } from "@/services/create-app-services";
import type { GridDirection } from "@/utils/grid-navigation";

import { createTabKeyProps } from "../../../../../dev/stand-ins/create-tab-key-props";
import { createTestDeviceServices } from "../../../../../test/stand-ins/create-test-device-services";

const createItems = (name: string, count: number) =>
  Array.from({ length: count }, (_, index) => ({
    id: `${name}${index}`,
    label: `${name} ${index}`,
  }));
const rows = createItems("Tank", 400);
const columns = createItems("Test", 12);

async function renderGrid(direction: GridDirection = "across") {
  const onCellRender = jest.fn();
  const onSelectionCreate = jest.fn<void, [GridSelection]>();

  function Cell({ control, name }: { control: Control; name: string }) {
    const { field } = useController({ control, name });
    onCellRender(name);
    return <GridInputCell value={field.value ?? ""} onChangeText={field.onChange} />;
  }

  function Grid() {
    const { control } = useForm();
    const selection = useGridSelection();
    onSelectionCreate(selection);
    return (
      <DataGrid
        label="Tests"
        cornerLabel="Tank"
        rows={rows}
        columns={columns}
        selection={selection}
        direction={direction}
        isCellEnabled={(row, column) => !(row.id === "Tank0" && column.id === "Test1")}
        renderRowHeader={(row) => <GridRowHeader title={row.label} />}
        renderCell={(row, column) => <Cell control={control} name={`${row.id}.${column.id}`} />}
      />
    );
  }

  const device = createTestDeviceServices();
  device.controls.createTabKeyProps = createTabKeyProps;
  await render(
    <AppServicesContext value={createAppServices(device)}>
      <I18nextProvider i18n={createI18n("en")}>
        <Grid />
      </I18nextProvider>
    </AppServicesContext>,
  );
  // FlashList sets state on the frame after its first layout.
  await act(() => new Promise(requestAnimationFrame));
  return {
    onCellRender,
    getActiveCell: () => onSelectionCreate.mock.lastCall?.[0].getActiveCell(),
  };
}

test("mounts only the rows near the viewport", async () => {
  await renderGrid();

  expect(screen.getByText("Tank 1")).toBeOnTheScreen();
  expect(screen.queryByText("Tank 100")).toBeNull();
});

test("a keystroke re-renders only its own cell", async () => {
  const { onCellRender } = await renderGrid();
  onCellRender.mockClear();

  await fireEvent.changeText(screen.getByLabelText("Tank 1, Test 2"), "8.1");

  expect(new Set(onCellRender.mock.calls.flat())).toEqual(new Set(["Tank1.Test2"]));
});

test("a cell that does not apply has no input", async () => {
  await renderGrid();

  expect(screen.getByLabelText("Tank 0, Test 1: does not apply")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Tank 0, Test 1")).toBeNull();
});

test("Enter moves across, past a cell that does not apply", async () => {
  const { getActiveCell } = await renderGrid("across");

  await fireEvent(screen.getByLabelText("Tank 0, Test 0"), "submitEditing");

  expect(getActiveCell()).toEqual({ rowId: "Tank0", columnId: "Test2" });
});

test("Tab moves down when that is the direction", async () => {
  const { getActiveCell } = await renderGrid("down");

  await fireEvent(screen.getByLabelText("Tank 0, Test 0"), "keyPress", {
    nativeEvent: { key: "Tab" },
    preventDefault: jest.fn(),
  });

  expect(getActiveCell()).toEqual({ rowId: "Tank1", columnId: "Test0" });
});

test("the active cell follows a focus change that the system makes", async () => {
  const { getActiveCell } = await renderGrid();

  await fireEvent(screen.getByLabelText("Tank 1, Test 3"), "focus");

  expect(getActiveCell()).toEqual({ rowId: "Tank1", columnId: "Test3" });
});
