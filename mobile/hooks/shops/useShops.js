import { useQuery } from "@tanstack/react-query";
import { fetchMyShops, fetchShop } from "../../services/shopService";

/** `data` is every shop of the signed-in owner, newest first. */
export const useMyShops = () => useQuery({ queryKey: ["shops", "mine"], queryFn: fetchMyShops });

export const useShop = (id) => useQuery({ queryKey: ["shops", id], queryFn: () => fetchShop(id) });
