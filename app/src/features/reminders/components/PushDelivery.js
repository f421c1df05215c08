import { usePushDelivery } from "../hooks/usePushDelivery";

export function PushDelivery() {
  usePushDelivery();
  return null;
}
