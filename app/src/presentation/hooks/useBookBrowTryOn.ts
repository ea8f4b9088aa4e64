import type { CreateBrowTryOnRequest } from '@featherline/contract/browTryOns';
import { useMutation } from '@tanstack/react-query';
import { createBrowTryOn } from '../../data/api/browTryOns';
import { showErrorToast } from '../components/common/ToastHost';
import { useStartBooking } from './useBooking';

interface BrowTryOnBooking {
  bookTryOn: (request: CreateBrowTryOnRequest) => void;
  isPending: boolean;
}

/** Stores a try-on, and opens booking with it and its recommended service. */
export function useBookBrowTryOn(): BrowTryOnBooking {
  const startBooking = useStartBooking();
  const { mutate, isPending } = useMutation({
    mutationFn: createBrowTryOn,
    // The server may recommend a service that the cached menu lacks.
    meta: { invalidatedKeys: [['services']] },
  });

  return {
    isPending,
    bookTryOn: request =>
      mutate(request, {
        onSuccess: ({ id, recommendedServiceId }) =>
          startBooking({
            browTryOnId: id,
            serviceId: recommendedServiceId ?? undefined,
          }),
        onError: showErrorToast,
      }),
  };
}
