import { pageOf } from "@osr/domain/fields";
import { starterSummary, template } from "@osr/domain/forms";
import { api } from "../../../api/client";
import { fetchEveryPage } from "../../../api/paging";

export const saveTemplate = ({ id, ...form }) =>
  id ? api.put(`/templates/${id}`, form, template) : api.post("/templates", form, template);

export const retireTemplate = (id) => api.delete(`/templates/${id}`, template);

export const restoreTemplate = (id) => api.post(`/templates/${id}/restore`, {}, template);

export const fetchStarters = (language) =>
  fetchEveryPage("/templates/starters", pageOf(starterSummary), { language });

export const addStarter = (choice) => api.post("/templates/starters", choice, template);

export const addEventQuestions = ({ id, language }) =>
  api.post(`/templates/${id}/event-questions`, { language }, template);
