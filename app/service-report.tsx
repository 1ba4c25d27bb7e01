import {
  SERVICE_REPORT_TITLE,
  ServiceReportScreen,
} from '@components/serviceReport/ServiceReportScreen';
import { ActiveVehicleRoute } from '@components/vehicles/ActiveVehicleRoute';

export default function ServiceReportRoute() {
  return (
    <ActiveVehicleRoute title={SERVICE_REPORT_TITLE}>
      {(vehicle) => <ServiceReportScreen vehicle={vehicle} />}
    </ActiveVehicleRoute>
  );
}
