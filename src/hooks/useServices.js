import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** @returns {ReturnType<typeof import('../services/createServices').createServices>} */
export const useServices = () => useContext(ServicesContext);
