import type { WeatherAlert } from '@campus-helper/core/api/weather';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';
import { useMinuteMs } from '../../data/use-clock';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ModalSheet } from '../../ui/modal-sheet';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { TONES } from '../../ui/tones';
import { Touchable } from '../../ui/touchable';
import { formatAlertPeriod, listActiveAlerts } from './alert-times';

interface AlertProps {
  alert: WeatherAlert;
  period: string;
}

function getAlertTone({ severity }: WeatherAlert) {
  return severity === 'extreme' || severity === 'severe' ? 'danger' : 'warning';
}

function AlertSheet({ alert, period, onClose }: AlertProps & { onClose: () => void }) {
  return (
    <ModalSheet title={alert.event} onClose={onClose}>
      <Notice icon={TriangleAlert} tone={getAlertTone(alert)}>
        {period}
      </Notice>
      {alert.instruction ? (
        <Card className="gap-1 p-4">
          <Text role="heading" weight="semibold">
            What to do
          </Text>
          <Text>{alert.instruction}</Text>
        </Card>
      ) : null}
      <Card className="gap-1 p-4">
        <Text role="heading" weight="semibold">
          {alert.headline ?? 'Details'}
        </Text>
        <Text>{alert.description}</Text>
      </Card>
      <Text variant="caption" color="textSecondary" className="px-1">
        {alert.attribution}
      </Text>
    </ModalSheet>
  );
}

function AlertBanner({ alert, period }: AlertProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { className, color } = TONES[getAlertTone(alert)];
  return (
    <>
      <Touchable
        role="button"
        aria-label={`${alert.event}, ${period}`}
        className={`min-h-11 flex-row items-center gap-2.5 rounded-button px-3 py-2 ${className}`}
        onPress={() => setIsSheetOpen(true)}
      >
        <Icon icon={TriangleAlert} color={color} size={18} />
        <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
          <Text variant="secondary" weight="semibold" color={color}>
            {alert.event}
          </Text>
          <Text variant="secondary" color={color}>
            {period}
          </Text>
        </View>
        <Icon icon={ChevronRight} color={color} size={16} />
      </Touchable>
      {isSheetOpen && <AlertSheet alert={alert} period={period} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function WeatherAlerts({ alerts, timeZone }: { alerts: WeatherAlert[]; timeZone: string }) {
  const minuteMs = useMinuteMs();
  return listActiveAlerts(alerts, minuteMs).map((alert) => (
    <AlertBanner key={alert.id} alert={alert} period={formatAlertPeriod(alert, minuteMs, timeZone)} />
  ));
}
