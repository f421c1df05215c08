export {
  useChangeCourse,
  useCourse,
  useCourses,
  useNeeds,
  usePlanCourse,
  useRequests,
} from "./hooks/useTraining";
