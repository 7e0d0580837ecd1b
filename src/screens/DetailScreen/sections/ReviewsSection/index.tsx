import type {KindergartenDetail} from '@naranhi/core/api/kindergarten';

export function ReviewsSection(_props: {kindergarten: KindergartenDetail}): null {
  return null;
}
