import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { pagedBy } from "../../../api/paging";
import { useFollowUpStep } from "../../actions";
import {
  changeCourse,
  fetchCourse,
  fetchCourses,
  fetchNeeds,
  fetchRequests,
  planCourse,
} from "../api/training";

const courseKey = (id) => ["training", "course", id];

export const useNeeds = (options) =>
  useInfiniteQuery({ queryKey: ["training", "needs"], ...pagedBy(fetchNeeds), ...options });

export const useRequests = (topic) =>
  useQuery({ queryKey: ["training", "requests", topic], queryFn: () => fetchRequests(topic) });

export const useCourses = (status) =>
  useInfiniteQuery({
    queryKey: ["training", "courses", status],
    ...pagedBy((page) => fetchCourses({ status, ...page })),
  });

export const useCourse = (id) =>
  useQuery({ queryKey: courseKey(id), queryFn: () => fetchCourse(id) });

export const usePlanCourse = () =>
  useFollowUpStep((body, clientId) => planCourse({ ...body, clientId }), courseKey);

export const useChangeCourse = (id) => useFollowUpStep((body) => changeCourse(id, body), courseKey);
