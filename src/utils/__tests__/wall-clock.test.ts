import { convertFromDeviceDate, convertToDeviceDate } from "@/utils/wall-clock";

const FACILITY_ZONE = "America/Los_Angeles";

test("a device date shows the facility's clock", () => {
  const deviceDate = convertToDeviceDate(Date.parse("2027-01-10T17:40:00Z"), FACILITY_ZONE);

  expect([deviceDate.getDate(), deviceDate.getHours(), deviceDate.getMinutes()]).toEqual([
    10, 9, 40,
  ]);
});

test("a day and a time picked on the device are read in the facility's zone", () => {
  const timestamp = convertFromDeviceDate(
    new Date(2027, 0, 9),
    new Date(2027, 0, 10, 8, 15),
    FACILITY_ZONE,
  );

  expect(timestamp).toBe(Date.parse("2027-01-09T16:15:00Z"));
});
