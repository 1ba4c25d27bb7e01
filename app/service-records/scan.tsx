import { ReceiptScanScreen } from '@components/serviceRecords/ReceiptScanScreen';
import { ActiveVehicleRoute } from '@components/vehicles/ActiveVehicleRoute';

export default function ScanReceiptRoute() {
  return (
    <ActiveVehicleRoute title="Scan a receipt">
      {(vehicle) => <ReceiptScanScreen vehicle={vehicle} />}
    </ActiveVehicleRoute>
  );
}
