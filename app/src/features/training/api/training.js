import { pageOf } from "@osr/domain/fields";
import { course, courseDetail, trainingNeed, trainingRequest } from "@osr/domain/training";
import { api } from "../../../api/client";

export const fetchNeeds = () => api.get("/training/needs", pageOf(trainingNeed));

export const fetchRequests = async (topic) =>
  (await api.get("/training/requests", pageOf(trainingRequest), { params: { topic } })).items;

export const fetchCourses = (params) => api.get("/training/courses", pageOf(course), { params });

export const fetchCourse = (id) => api.get(`/training/courses/${id}`, courseDetail);

export const planCourse = (body) => api.post("/training/courses", body, courseDetail);

export const changeCourse = (id, body) => api.patch(`/training/courses/${id}`, body, courseDetail);
